import { recordEnvelopeSchema } from './envelope';

const envelope = {
  id: '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f',
  deviceId: 'till',
  type: 'sale.make',
  at: '2026-03-02T06:00:00+01:00',
  data: {},
};

test('an id in upper case is the same id, so a resend is recognised', () => {
  expect(recordEnvelopeSchema.parse({ ...envelope, id: envelope.id.toUpperCase() }).id).toBe(
    envelope.id
  );
});

test('a time without a zone is refused', () => {
  expect(recordEnvelopeSchema.safeParse({ ...envelope, at: '2026-03-02T06:00:00' }).success).toBe(
    false
  );
});
