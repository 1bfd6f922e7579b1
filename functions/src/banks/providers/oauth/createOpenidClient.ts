import * as openid from 'openid-client';
import { Agent, fetch as undiciFetch } from 'undici';

import type { InstitutionConfiguration } from '../../bankConfiguration';
import { callWithRetry } from './bankCalls';

const REQUEST_TIMEOUT_SECONDS = 15;
const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

interface OpenidClientOptions {
  clientAuthentication: openid.ClientAuth;
  clientMetadata?: Partial<openid.ClientMetadata>;
  /** Replaces discovery. */
  serverMetadata?: openid.ServerMetadata;
}

/** openid-client itself sets the timeout signal and disables redirects. */
function createFetch({ transport }: InstitutionConfiguration): openid.CustomFetch {
  const dispatcher = new Agent({
    maxResponseSize: MAX_RESPONSE_BYTES,
    connect: transport && {
      cert: transport.certificate,
      key: transport.privateKey,
      ca: transport.certificateAuthority,
    },
  });
  // undici declares its own copies of the Fetch API types.
  const fetchWithDispatcher = undiciFetch as unknown as (
    url: string,
    options: object,
  ) => Promise<Response>;
  return (url, options) => fetchWithDispatcher(url, { ...options, dispatcher });
}

export async function createOpenidClient(
  institution: InstitutionConfiguration,
  { clientAuthentication, clientMetadata, serverMetadata }: OpenidClientOptions,
): Promise<openid.Configuration> {
  const issuer = new URL(institution.issuer);
  const bankFetch = createFetch(institution);
  const metadata = { use_mtls_endpoint_aliases: Boolean(institution.transport), ...clientMetadata };
  // The configuration schema accepts http: on loopback only.
  const extensions = issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [];

  if (!serverMetadata) {
    return callWithRetry(() =>
      openid.discovery(issuer, institution.clientId, metadata, clientAuthentication, {
        [openid.customFetch]: bankFetch,
        timeout: REQUEST_TIMEOUT_SECONDS,
        execute: extensions,
      }),
    );
  }
  const client = new openid.Configuration(
    serverMetadata,
    institution.clientId,
    metadata,
    clientAuthentication,
  );
  client[openid.customFetch] = bankFetch;
  client.timeout = REQUEST_TIMEOUT_SECONDS;
  extensions.forEach((extend) => extend(client));
  return client;
}
