/** Small secrets. Some iOS releases refuse a value above 2,048 bytes. */
export interface SecretStore {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
