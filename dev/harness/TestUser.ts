import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { formatBoundingBox, getBoundingBoxAround, type Coordinate } from '@/lib/geo';
import type { DeviceSession } from '@/lib/stores/session';

type ReportFields = Pick<api.CreateIncidentRequest, 'type' | 'lat' | 'lng' | 'note' | 'ageSeconds'>;

/** A signed-in user who calls the API directly, as from another phone. */
export class TestUser {
  private readonly options;

  constructor(
    client: Client,
    readonly email: string,
    readonly session: DeviceSession,
  ) {
    this.options = { client, auth: session.token, throwOnError: true } as const;
  }

  /** Posts a report from its own position. `ageSeconds` backdates it. */
  async createIncident(fields: ReportFields): Promise<api.Incident> {
    const body = { localId: randomUUID(), deviceLat: fields.lat, deviceLng: fields.lng, ...fields };
    return (await api.createIncident({ ...this.options, body })).data;
  }

  async getIncident(id: string): Promise<api.Incident> {
    return (await api.getIncident({ ...this.options, path: { id } })).data;
  }

  async listIncidentsAround(center: Coordinate): Promise<api.IncidentSummary[]> {
    const bbox = formatBoundingBox(getBoundingBoxAround(center, 5000));
    return (await api.listIncidents({ ...this.options, query: { bbox } })).data.incidents;
  }

  async listOwnIncidents(): Promise<api.Incident[]> {
    return (await api.listOwnIncidents(this.options)).data.incidents;
  }

  async deleteIncident(id: string): Promise<void> {
    await api.deleteIncident({ ...this.options, path: { id } });
  }

  async castVote(id: string, kind: api.VoteKind): Promise<api.Incident> {
    return (await api.castVote({ ...this.options, path: { id }, body: { kind } })).data;
  }

  /** Revokes this user's token on the server. */
  async deleteSession(): Promise<void> {
    await api.deleteSession(this.options);
  }
}
