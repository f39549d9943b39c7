/** Secrets in the iOS keychain or the Android keystore, never synchronised or backed up. */
export interface KeychainService {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export interface ScryptRequest {
  secret: string;
  /** Used as UTF-8 text. */
  salt: string;
  cost: number;
  blockSize: number;
  parallelization: number;
  keyLengthBytes: number;
}

export interface CryptoService {
  createUuid(): string;
  /** Returns the scrypt key in hexadecimal. */
  deriveKey(request: ScryptRequest): Promise<string>;
}
