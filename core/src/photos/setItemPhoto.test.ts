import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { JPEG_BASE64 } from '@loafbook/test/support/sampleJpeg';

import { redactChanges } from '../books/visibility';

let bakery: DoughBakery;
let itemId: string;

const getPhotoUrl = () => bakery.getRow('item', itemId).photoUrl;

beforeEach(() => {
  bakery = new DoughBakery();
  itemId = bakery.addMaterial();
  bakery.submitRecord('item.setPhoto', { itemId, jpegBase64: JPEG_BASE64 });
});

test('a new photo replaces the old one under a new URL', () => {
  const previousUrl = getPhotoUrl();
  bakery.submitRecord('item.setPhoto', { itemId, jpegBase64: JPEG_BASE64 });
  expect(getPhotoUrl()).not.toBe(previousUrl);
  expect(bakery.books.listRows('photo')).toHaveLength(1);
});

test('null removes the photo and its URL', () => {
  bakery.submitRecord('item.setPhoto', { itemId, jpegBase64: null });
  expect(getPhotoUrl()).toBeNull();
  expect(bakery.books.listRows('photo')).toEqual([]);
});

test('an edit of the item keeps its photo', () => {
  bakery.submitRecord('item.save', { itemId, name: 'Brown sugar' });
  expect(getPhotoUrl()).toContain(itemId);
});

test('deleting the item deletes its photo', () => {
  bakery.submitRecord('item.remove', { itemId });
  expect(bakery.books.listRows('photo')).toEqual([]);
});

test('a photo that another device has removed can be removed again', () => {
  bakery.submitRecord('item.setPhoto', { itemId, jpegBase64: null });
  expect(bakery.getRefusal('item.setPhoto', { itemId, jpegBase64: null })).toBeNull();
});

test('sync carries neither a photo nor its removal', () => {
  const changes = [bakery.getRow('photo', itemId), null].map((row) => ({
    kind: 'photo' as const,
    id: itemId,
    row,
  }));
  expect(redactChanges(bakery.getMember('owner'), changes)).toEqual([]);
});
