// Reads the app's encrypted IndexedDB values.
import { expect, type Page } from '@playwright/test';

function readStoredValue(page: Page, key: string) {
  return page.evaluate(async (valueKey) => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));

    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name!));
      const transaction = database.transaction(['keys', 'values']);
      const [encryptionKey, value] = await Promise.all([
        getResult(transaction.objectStore('keys').get('encryption')),
        getResult(transaction.objectStore('values').get(valueKey)),
      ]);
      database.close();
      if (!value) continue;
      const algorithm = { name: 'AES-GCM', iv: value.iv };
      const bytes = await crypto.subtle.decrypt(algorithm, encryptionKey, value.ciphertext);
      return new TextDecoder().decode(bytes);
    }
    return '';
  }, key);
}

/** The app shows a member value before it is stored, so a reload must wait for its `jsonText`. */
export function waitForMemberValue(page: Page, name: string, jsonText: string) {
  return expect.poll(() => readStoredValue(page, `value/${name}`)).toContain(jsonText);
}
