import axios from 'axios';
import { OrganizerError } from './OrganizerError';

const FAILURE_CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  405: 'notFound',
  408: 'timeout',
  413: 'tooLarge',
  429: 'rateLimited',
  503: 'unavailable',
  504: 'timeout',
};

/** llama.cpp and vLLM report an oversized prompt as a 400 with these words. */
const CONTEXT_OVERFLOW_PATTERN = /context[ _](size|length)/i;

const transport = axios.create({
  maxRedirects: 0,
  validateStatus: null,
  withCredentials: false,
});

function getFailureCode({ status, data }) {
  if (status in FAILURE_CODES_BY_STATUS) {
    return FAILURE_CODES_BY_STATUS[status];
  }
  if (status >= 500) {
    return 'serverError';
  }
  return CONTEXT_OVERFLOW_PATTERN.test(JSON.stringify(data))
    ? 'tooLarge'
    : 'badRequest';
}

/** XMLHttpRequest ignores `maxRedirects`, and reports where it ended in `responseURL`. */
function isRedirected({ status, request }, url) {
  return (
    (status >= 300 && status < 400) || (request.responseURL || url) !== url
  );
}

async function sendRequest(options) {
  let response;
  try {
    response = await transport.request(options);
  } catch (error) {
    // An axios error holds the key and the body, so only its code is kept.
    throw new OrganizerError(
      axios.isCancel(error) ? 'cancelled' : 'unreachable',
      new Error(`${options.method} failed with code ${error.code}`),
    );
  }
  if (isRedirected(response, options.url)) {
    throw new OrganizerError('redirected');
  }
  return response;
}

/**
 * Posts `body` and resolves with the response's body. Every failure is an
 * `OrganizerError` that holds neither the key nor any part of either body.
 *
 * @param {{url: string, key: ?string}} server `url` comes from `parseEndpointUrl`.
 */
export async function postJson({ url, key }, body, signal) {
  // React Native follows every redirect, and a 307 repeats the body at its target.
  // A preflight with no key and no body finds a redirect before either is sent.
  await sendRequest({ method: 'OPTIONS', url, signal });

  const response = await sendRequest({
    method: 'POST',
    url,
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    data: body,
    signal,
  });
  if (response.status >= 400) {
    throw new OrganizerError(
      getFailureCode(response),
      new Error(`POST returned status ${response.status}`),
    );
  }
  return response.data;
}
