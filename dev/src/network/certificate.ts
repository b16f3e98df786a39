import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export interface Certificate {
  certFile: string;
  keyFile: string;
  /** For a client's `ca`. */
  pem: string;
}

/** A self-signed certificate for loopback. */
export function createCertificate(folder: string): Certificate {
  const certFile = join(folder, 'cert.pem');
  const keyFile = join(folder, 'key.pem');
  const kind = ['-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'];
  const subject = ['-subj', '/CN=loopback', '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync('openssl', ['req', ...kind, ...subject, '-out', certFile, '-keyout', keyFile], {
    stdio: 'pipe',
  });
  return {certFile, keyFile, pem: readFileSync(certFile, 'utf8')};
}
