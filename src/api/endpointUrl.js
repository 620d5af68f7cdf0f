import { OrganizerError } from './OrganizerError';

const COMPLETIONS_PATH = '/chat/completions';
const STANDARD_PATH = `/v1${COMPLETIONS_PATH}`;
const DEFAULT_PORTS = { http: 80, https: 443 };
const MAX_PORT = 65535;

/** Scheme, host, port, path and query. React Native's `URL` neither validates nor normalizes. */
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])(?::([1-9]\d*))?(\/[\w.~%/:@+-]*)?(\?[\w.~%=&+-]+)?(?:#\S*)?$/i;

function completePath(typedPath) {
  const path = typedPath.replace(/\/+$/, '');
  if (path.endsWith(COMPLETIONS_PATH)) {
    return path;
  }
  const endsWithVersion = /\/v\d+$/.test(path);
  return path + (endsWithVersion ? COMPLETIONS_PATH : STANDARD_PATH);
}

/**
 * Returns the canonical chat-completions URL for an `address` as a person types it.
 * Throws an `OrganizerError` when it is no address, or its scheme is not in `allowedSchemes`.
 */
export function parseEndpointUrl(address, allowedSchemes) {
  const match = ADDRESS_PATTERN.exec(address.trim());
  if (!match) {
    throw new OrganizerError('invalidAddress');
  }
  const [, typedScheme = 'https', host, typedPort, path = '', query = ''] =
    match;
  const scheme = typedScheme.toLowerCase();
  const port = Number(typedPort ?? DEFAULT_PORTS[scheme]);
  if (port > MAX_PORT) {
    throw new OrganizerError('invalidAddress');
  }
  if (!allowedSchemes.includes(scheme)) {
    throw new OrganizerError('insecureAddress');
  }
  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  return `${scheme}://${host.toLowerCase()}${portSuffix}${completePath(path)}${query}`;
}

/** Returns the host of `url`, with its port. */
export function getHost(url) {
  return url.replace(/^\w+:\/\//, '').split('/')[0];
}

/** Removes the parts of `url` that `parseEndpointUrl` supplies by default. */
export function abbreviateEndpointUrl(url) {
  const hasStandardPath = url.endsWith(`//${getHost(url)}${STANDARD_PATH}`);
  const address = hasStandardPath ? url.slice(0, -STANDARD_PATH.length) : url;
  return address.replace(/^https:\/\//, '');
}
