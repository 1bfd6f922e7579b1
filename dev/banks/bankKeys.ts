import { generateKeyPair, type JsonWebKey } from 'node:crypto';
import { promisify } from 'node:util';

import { generate as generateCertificate } from 'selfsigned';

import { LOOPBACK_HOST } from '../stack/addresses';

const IP_ADDRESS_NAME_TYPE = 7;

export interface RsaKey {
  keyId: string;
  privateKey: string;
  privateJwk: JsonWebKey;
  publicJwk: JsonWebKey;
}

export interface TlsIdentity {
  certificate: string;
  privateKey: string;
}

export async function createRsaKey(keyId: string, use: 'sig' | 'enc'): Promise<RsaKey> {
  const keyPair = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return {
    keyId,
    privateKey: keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    privateJwk: { ...keyPair.privateKey.export({ format: 'jwk' }), kid: keyId, use },
    publicJwk: { ...keyPair.publicKey.export({ format: 'jwk' }), kid: keyId, use },
  };
}

/** A self-signed loopback certificate, which the other side trusts as its own authority. */
export async function createTlsIdentity(commonName: string): Promise<TlsIdentity> {
  const generated = await generateCertificate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  });
  return { certificate: generated.cert, privateKey: generated.private };
}
