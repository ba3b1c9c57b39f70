import type { AlarmType, IngestResult } from '@/api/generated';

import type { PlatformApi } from './platformApi';
import { ScriptedTracker, type Behavior, type TrackerScript } from './scriptedTracker';

export interface TrackerCommand {
  id: string;
  imei: string;
  kind: string;
  value: string;
  deadline: string;
}

export interface TrackerSummary {
  imei: string;
  name: string;
  behavior: Behavior;
  isWithholdingAcknowledgements: boolean;
}

/** The scripted trackers, and the commands that the server has sent to any tracker. */
export class TrackerFleet {
  private readonly trackers = new Map<string, ScriptedTracker>();
  private readonly withholdingImeis = new Set<string>();
  private readonly receivedCommands = new Map<string, TrackerCommand>();
  private readonly acknowledgedCommandIds = new Set<string>();

  constructor(private readonly platformApi: PlatformApi) {}

  addTracker(script: TrackerScript): void {
    this.trackers.set(script.imei, new ScriptedTracker(script));
  }

  listTrackers(): TrackerSummary[] {
    return [...this.trackers.values()].map(({ imei, name, behavior }) => ({
      imei,
      name,
      behavior,
      isWithholdingAcknowledgements: this.withholdingImeis.has(imei),
    }));
  }

  setBehavior(imei: string, behavior: Behavior): void {
    this.getTracker(imei).behavior = behavior;
  }

  setRemainingDays(imei: string, remainingDays: number): Promise<void> {
    return this.platformApi.provisionDevice(imei, remainingDays);
  }

  setWithholding(imei: string, isWithholding: boolean): void {
    if (isWithholding) this.withholdingImeis.add(imei);
    else this.withholdingImeis.delete(imei);
  }

  raiseAlarm(imei: string, type: AlarmType): Promise<IngestResult> {
    const { lat, lng } = this.getTracker(imei).lastReading;
    return this.platformApi.postAlarms([{ imei, type, ts: new Date(), lat, lng }]);
  }

  receiveCommand(command: TrackerCommand): void {
    this.receivedCommands.set(command.id, command);
  }

  listCommands(imei: string): TrackerCommand[] {
    return [...this.receivedCommands.values()].filter((command) => command.imei === imei);
  }

  /** Unbound trackers report too: the server rejects their records until they are bound. */
  async reportPositions(): Promise<void> {
    const ts = new Date();
    const records = [...this.trackers.values()].flatMap((tracker) => {
      const reading = tracker.takeReading();
      return reading ? [{ ...reading, imei: tracker.imei, ts }] : [];
    });
    if (records.length > 0) await this.platformApi.postPositions(records);
  }

  /** Acknowledges each command that is within its deadline and whose tracker responds. */
  async acknowledgeCommands(): Promise<void> {
    for (const { id, imei, deadline } of this.receivedCommands.values()) {
      const isPending = !this.acknowledgedCommandIds.has(id) && new Date(deadline) > new Date();
      if (isPending && this.isResponding(imei)) {
        await this.platformApi.acknowledgeCommand(id);
        this.acknowledgedCommandIds.add(id);
      }
    }
  }

  private isResponding(imei: string): boolean {
    return !this.withholdingImeis.has(imei) && this.trackers.get(imei)?.behavior !== 'silent';
  }

  private getTracker(imei: string): ScriptedTracker {
    const tracker = this.trackers.get(imei);
    if (!tracker) throw new Error(`No scripted tracker has the IMEI ${imei}.`);
    return tracker;
  }
}
