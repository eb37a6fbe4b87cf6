// One simulation: random work under faults, then recovery, then the invariants.
import { hasPermission } from '@loafbook/core/permissions';
import { signApproval } from '@loafbook/core/records/approval';
import { RECORD_DEFINITIONS, RECORD_TYPES, type RecordType } from '@loafbook/core/records/registry';

import type { SubmitOptions } from '@/sync/syncEngine';

import { ACTIONS } from './actions';
import type { ActionContext } from './actions/action';
import { DEVICE_FAULTS } from './deviceFaults';
import { FINAL_INVARIANTS, STEP_INVARIANTS } from './invariants';
import { Runtime, type EventCounts } from './runtime';
import { createSimulatedBakery, type SimulatedBakery } from './simulatedBakery';
import type { SimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 30;
/** Enough to fill a device's journal, so that it writes a checkpoint. */
const LONG_STEP_COUNT = 300;
const LONG_SIMULATION_PERCENT = 2;
const FAULT_STEP_PERCENT = 22;
const OVERRIDE_PERCENT = 8;
const DOUBLE_SUBMISSION_PERCENT = 5;
/** Longer than the engine's longest backoff delay, so a round without changes is the last. */
const RECOVERY_ROUND_MS = 35_000;
const MAX_RECOVERY_ROUNDS = 30;

function pickRecord(context: ActionContext, types: RecordType[]) {
  const type = context.runtime.random.weighted(
    types,
    types.map((type) => ACTIONS[type].weight)
  );
  const data = ACTIONS[type].buildData(context);
  if (data) return { type, data };
  return pickRecord(
    context,
    types.filter((otherType) => otherType !== type)
  );
}

function submitRandomRecord(device: SimulatedDevice, bakery: SimulatedBakery) {
  const { runtime, founderDevice, approvalKey } = bakery;
  const view = device.getView();
  if (!view) return;
  const types = RECORD_TYPES.filter((type) =>
    hasPermission(view.member, RECORD_DEFINITIONS[type].permission)
  );
  const { type, data } = pickRecord(
    { ...view, runtime, founderId: founderDevice.identity.memberId },
    types
  );
  const options: SubmitOptions & { id: string } = { id: runtime.createId() };
  if (runtime.pickBoolean(OVERRIDE_PERCENT)) {
    const content = { id: options.id, type, data, override: 'Urgent' };
    options.override = content.override;
    if (!hasPermission(view.member, 'supervise')) {
      options.approval = signApproval(approvalKey, view.member.id, content);
    }
  }
  device.submitRecord(type, data, options);
  if (runtime.sampleFault('doubleSubmission', DOUBLE_SUBMISSION_PERCENT))
    device.submitRecord(type, data, options);
}

function injectRandomFault(device: SimulatedDevice, bakery: SimulatedBakery) {
  const weights = DEVICE_FAULTS.map(({ weight }) => weight);
  bakery.runtime.random.weighted(DEVICE_FAULTS, weights).injectFault(device, bakery);
}

function setFaultPercent({ server, devices }: SimulatedBakery, percent: number) {
  server.faultPercent = percent / 4;
  for (const { network } of devices) network.faultPercent = percent;
}

async function runSteps(bakery: SimulatedBakery) {
  const { runtime, devices } = bakery;
  setFaultPercent(bakery, runtime.random.pickone([2, 8, 20]));
  const stepCount = runtime.pickBoolean(LONG_SIMULATION_PERCENT) ? LONG_STEP_COUNT : STEP_COUNT;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const runStep = runtime.pickBoolean(FAULT_STEP_PERCENT)
      ? injectRandomFault
      : submitRandomRecord;
    runStep(runtime.random.pickone(devices), bakery);
    await runtime.scheduler.advanceTime(runtime.pickInteger(0, 1500));
    for (const checkInvariant of STEP_INVARIANTS) await checkInvariant(bakery);
  }
}

/** Restarts no device, so an engine that has stalled fails the invariants. */
async function recoverFromFaults(bakery: SimulatedBakery) {
  const { runtime, server, devices, stored, founderDevice } = bakery;
  setFaultPercent(bakery, 0);
  for (const { storage, network } of devices) {
    storage.clearFaults();
    network.isConnected = true;
  }
  for (let roundIndex = 0; roundIndex < MAX_RECOVERY_ROUNDS; roundIndex += 1) {
    const previousChangeCount = server.sentChangeCount;
    await runtime.scheduler.advanceTime(RECOVERY_ROUND_MS);
    // A deactivated member can read nothing, so their device could not be compared.
    const inactiveMembers = stored.books.listRows('member').filter(({ active }) => !active);
    if (inactiveMembers.length === 0 && server.sentChangeCount === previousChangeCount) return;
    if (!founderDevice.getView()) continue;
    for (const { id: memberId } of inactiveMembers) {
      founderDevice.submitRecord('member.update', { memberId, active: true });
    }
  }
  throw new Error(`Sync is still active after ${MAX_RECOVERY_ROUNDS} rounds without faults`);
}

function countOutcomes({ runtime, stored }: SimulatedBakery) {
  for (const { type, status } of stored.records.listRows()) {
    runtime.countEvent(`${type as RecordType} ${status}`);
  }
  for (const { reason, recordId } of stored.books.listRows('reviewFlag')) {
    if (reason.code === 'after_close' && stored.books.getRow('sale', recordId)?.mode === 'van')
      runtime.countEvent('vanSaleAfterClose');
  }
  for (const { field, value } of stored.books.listRows('fieldVersion')) {
    if (field === 'role') runtime.countEvent('roleChange');
    if (field === 'active' && !value) runtime.countEvent('deactivation');
  }
}

/** Returns the server's records, and adds what occurred to `eventCounts`. */
export async function simulateSeed(seed: number, eventCounts: EventCounts = new Map()) {
  try {
    const bakery = await createSimulatedBakery(new Runtime(seed, eventCounts));
    await runSteps(bakery);
    await recoverFromFaults(bakery);
    for (const checkInvariant of FINAL_INVARIANTS) await checkInvariant(bakery);
    countOutcomes(bakery);
    return bakery.stored.records.listRows();
  } catch (cause) {
    const command = `npm run simulate -- --seeds 1 --first ${seed}`;
    throw new Error(`Seed ${seed} failed. Replay it with: ${command}`, { cause });
  }
}
