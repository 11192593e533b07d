import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SignJWT } from 'jose';

const AUTHORITY_EXTENSION = 'basicConstraints=critical,CA:TRUE';
const APPLE_INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1=ASN1:NULL';
const APPLE_LEAF_EXTENSION = '1.2.840.113635.100.6.11.1=ASN1:NULL';

/** Writes `<name>.key` and `<name>.pem`. The certificate is self-signed when `issuer` is `name`. */
function issueCertificate(directory: string, name: string, issuer: string, extensions: string[]) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const basePath = path.join(directory, name);
  writeFileSync(`${basePath}.key`, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  writeFileSync(`${basePath}.ext`, extensions.join('\n'));

  const signer =
    issuer === name ? `-signkey ${name}.key` : `-CA ${issuer}.pem -CAkey ${issuer}.key`;
  for (const command of [
    `req -new -key ${name}.key -subj /CN=${name} -out ${name}.csr`,
    `x509 -req -in ${name}.csr -extfile ${name}.ext -sha256 -set_serial 1 ${signer} -out ${name}.pem`,
  ]) {
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  }
  return { privateKey, certificate: new X509Certificate(readFileSync(`${basePath}.pem`)).raw };
}

/** Generates a root, an intermediate and a leaf with the extensions that mark Apple's own chain. */
export function generateCertificateChain(ocspUrl?: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'handlens-certificates-'));
  const ocspExtension = ocspUrl ? `authorityInfoAccess=OCSP;URI:${ocspUrl}` : '';
  const root = issueCertificate(directory, 'root', 'root', [AUTHORITY_EXTENSION]);
  const intermediate = issueCertificate(directory, 'intermediate', 'root', [
    AUTHORITY_EXTENSION,
    APPLE_INTERMEDIATE_EXTENSION,
    ocspExtension,
  ]);
  const leaf = issueCertificate(directory, 'leaf', 'intermediate', [
    APPLE_LEAF_EXTENSION,
    ocspExtension,
  ]);
  rmSync(directory, { recursive: true });

  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
