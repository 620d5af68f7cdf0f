import { createDataControls } from './controls/createDataControls';
import { createDeviceControls } from './controls/createDeviceControls';
import { createOrganizerControls } from './controls/createOrganizerControls';
import { createPhotoControls } from './controls/createPhotoControls';
import { createReminderControls } from './controls/createReminderControls';
import { createShortcutControls } from './controls/createShortcutControls';
import { createSpeechControls } from './controls/createSpeechControls';
import { createVoiceModelControls } from './controls/createVoiceModelControls';

/**
 * A control of the panel. With `options` it is a menu, with a boolean `value` a
 * checkbox, with a string `value` a text field, and with neither a button.
 *
 * @typedef {{label: string, value?: boolean|string, options?: string[], apply: Function}} Control
 */

const SECTIONS = {
  Data: createDataControls,
  Speech: createSpeechControls,
  Phone: createDeviceControls,
  Shortcuts: createShortcutControls,
  Reminders: createReminderControls,
  Photos: createPhotoControls,
  'Voice model': createVoiceModelControls,
  Server: createOrganizerControls,
};

const UNLISTED_CALLS = ['announce', 'appearance', 'haptic'];

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createInput({ value, options, apply }) {
  if (options) {
    const optionElements = options.map(option =>
      createElement('option', {}, option),
    );
    return createElement(
      'select',
      { onchange: event => apply(event.target.value) },
      ...optionElements,
    );
  }
  return typeof value === 'boolean'
    ? createElement('input', {
        type: 'checkbox',
        checked: value,
        onchange: event => apply(event.target.checked),
      })
    : createElement('input', {
        type: 'text',
        value,
        oninput: event => apply(event.target.value),
      });
}

function addLogEntry({ name, value = '' }) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  document
    .getElementById('log')
    .prepend(createElement('li', {}, createElement('code', {}, name), text));
}

/** A button that is disabled while `apply` runs, and logs its failure. */
function createButton({ label, apply }) {
  async function handleClick({ target: button }) {
    button.disabled = true;
    try {
      await apply();
    } catch (error) {
      addLogEntry({ name: label, value: error.message });
    }
    button.disabled = false;
  }
  return createElement('button', { onclick: handleClick }, label);
}

function createControl(control) {
  const isButton = control.value === undefined && control.options === undefined;
  return isButton
    ? createButton(control)
    : createElement('label', {}, control.label, createInput(control));
}

/** Fills the page's panel with controls for the fake phone, and logs the calls that would leave the app. */
export function renderPanel(services) {
  const sections = Object.entries(SECTIONS).map(([title, createControls]) =>
    createElement(
      'section',
      {},
      createElement('h2', {}, title),
      ...createControls(services).map(createControl),
    ),
  );
  document.getElementById('sections').append(...sections);
  services.deviceLog.onCall(call => {
    if (!UNLISTED_CALLS.includes(call.name)) {
      addLogEntry(call);
    }
  });
}
