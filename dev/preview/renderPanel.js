import { createDeviceControls } from './controls/createDeviceControls';
import { createOrganizerControls } from './controls/createOrganizerControls';
import { createPhotoControls } from './controls/createPhotoControls';
import { createReminderControls } from './controls/createReminderControls';
import { createSpeechControls } from './controls/createSpeechControls';
import { createVoiceModelControls } from './controls/createVoiceModelControls';

/**
 * A control of the panel. With `options` it is a menu, with a boolean `value` a
 * checkbox, with a string `value` a text field, and with neither a button.
 *
 * @typedef {{label: string, value?: boolean|string, options?: string[], apply: Function}} Control
 */

const SECTIONS = {
  Speech: createSpeechControls,
  Phone: createDeviceControls,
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

function createControl(control) {
  const isButton = control.value === undefined && control.options === undefined;
  return isButton
    ? createElement('button', { onclick: () => control.apply() }, control.label)
    : createElement('label', {}, control.label, createInput(control));
}

/** Fills `container` with controls for the fake phone, and a log of the calls that would leave the app. */
export function renderPanel(container, services) {
  for (const [title, createControls] of Object.entries(SECTIONS)) {
    container.append(
      createElement('h2', {}, title),
      ...createControls(services).map(createControl),
    );
  }
  const log = createElement('ol');
  container.append(createElement('h2', {}, 'Calls to the phone'), log);
  services.deviceLog.onCall(({ name, value }) => {
    if (!UNLISTED_CALLS.includes(name)) {
      log.prepend(
        createElement(
          'li',
          {},
          `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`,
        ),
      );
    }
  });
}
