import type { AxiosInstance } from 'axios';
import { addDays, format } from 'date-fns';

import type { AlarmType, IngestResult } from '@/api/generated';
import { createHttpClient } from '@dev/scripts/lib/httpClient';

export const PLATFORM_API_KEY = 'development-only-platform-key-0123456789';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** What a tracker measures, without its identity or a time. */
export interface Reading extends Coordinates {
  speedKmh: number;
  heading: number;
  accOn: boolean;
  voltage: number;
}

export interface PositionRecord extends Reading {
  imei: string;
  ts: Date;
}

export interface AlarmRecord extends Partial<Coordinates> {
  imei: string;
  type: AlarmType;
  ts: Date;
}

/** The calls that a tracker platform makes to the Sidestand server. */
export class PlatformApi {
  private readonly client: AxiosInstance;

  constructor(apiUrl: string) {
    this.client = createHttpClient(`${apiUrl}/platform`, {
      Authorization: `Bearer ${PLATFORM_API_KEY}`,
    });
  }

  /** Provisions or renews a tracker. `remainingDays` 0 expires today; -1 expired yesterday. */
  async provisionDevice(imei: string, remainingDays: number): Promise<void> {
    const expiresAt = format(addDays(new Date(), remainingDays), 'yyyy-MM-dd');
    await this.client.put(`/devices/${imei}`, { expiresAt });
  }

  async postPositions(records: PositionRecord[]): Promise<IngestResult> {
    return (await this.client.post<IngestResult>('/positions', records)).data;
  }

  async postAlarms(records: AlarmRecord[]): Promise<IngestResult> {
    return (await this.client.post<IngestResult>('/alarms', records)).data;
  }

  async acknowledgeCommand(commandId: string): Promise<void> {
    await this.client.post(`/commands/${commandId}/ack`);
  }
}

/** Throws when the server rejected a record, which it reports with status 200. */
export function assertNoneRejected({ rejected: [firstRejection] }: IngestResult): void {
  if (firstRejection) {
    throw new Error(`The server rejected record ${firstRejection.index}: ${firstRejection.code}`);
  }
}
