import { UserFacingError } from '../../utils/errors';

const removePhoneFormatting = phoneNumber => phoneNumber.replace(/[^+\d]/g, '');

function createMapUrl(place, platform) {
  const query = encodeURIComponent(place);
  return platform === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
}

function createWebUrl(link) {
  const [scheme] = link.match(/^https?:\/\//i) ?? [];
  if (!scheme) {
    throw new UserFacingError('Only web links can be opened.');
  }
  // Android matches a scheme case-sensitively.
  return scheme.toLowerCase() + link.slice(scheme.length);
}

const URL_FACTORIES = {
  call: phoneNumber => `tel:${removePhoneFormatting(phoneNumber)}`,
  text: phoneNumber => `sms:${removePhoneFormatting(phoneNumber)}`,
  navigate: createMapUrl,
  openLink: createWebUrl,
};

/**
 * The URL that hands an entity's `value` to another app.
 *
 * @param {{type: keyof URL_FACTORIES, value: string, platform: 'ios'|'android'}} action
 */
export function createActionUrl({ type, value, platform }) {
  return URL_FACTORIES[type](value, platform);
}
