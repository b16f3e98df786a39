import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {CallEndReason, CallState, MicrophoneState} from '@earshot/protocol';

import type {Row} from '../db/row';

export interface CallRecordRow extends Row<CallRecordRow> {
  id: string;
  companyId: string;
  callerId: string;
  calleeId: string;
  state: CallState;
  /** `busy` marks a call that never rang. */
  endReason: CallEndReason | 'busy' | null;
  streamId: number | null;
  startedAt: Date;
  connectedAt: Date | null;
  durationS: CreationOptional<number>;
  /** Counts changes, since news of two of them from different nodes can arrive in either order. */
  revision: CreationOptional<number>;
}

/** One person's place in a call that is ringing or connected. Whoever has a seat is busy. */
export interface CallSeatRow extends Row<CallSeatRow> {
  employeeId: string;
  companyId: string;
  callId: string;
  /** The phone that placed or answered the call. Null while the callee's phones ring. */
  sessionId: string | null;
  /** That phone's latest socket. Null while it is reconnecting. */
  connectionId: string | null;
  microphone: CreationOptional<MicrophoneState>;
  /** The call ends at this time. It is put off for as long as the seat's phone is connected. */
  expiresAt: Date;
}

export interface CallModels {
  CallRecord: ModelStatic<CallRecordRow>;
  CallSeat: ModelStatic<CallSeatRow>;
}

export function defineCallModels(sequelize: Sequelize): CallModels {
  return {
    CallRecord: sequelize.define<CallRecordRow>('callRecord', {
      id: {type: DataTypes.UUID, primaryKey: true},
      companyId: DataTypes.UUID,
      callerId: DataTypes.UUID,
      calleeId: DataTypes.UUID,
      state: DataTypes.TEXT,
      endReason: DataTypes.TEXT,
      streamId: DataTypes.INTEGER,
      startedAt: DataTypes.DATE,
      connectedAt: DataTypes.DATE,
      durationS: {type: DataTypes.INTEGER, defaultValue: 0},
      revision: {type: DataTypes.INTEGER, defaultValue: 0},
    }),
    CallSeat: sequelize.define<CallSeatRow>('callSeat', {
      employeeId: {type: DataTypes.UUID, primaryKey: true},
      companyId: DataTypes.UUID,
      callId: DataTypes.UUID,
      sessionId: DataTypes.UUID,
      connectionId: DataTypes.UUID,
      microphone: {type: DataTypes.TEXT, defaultValue: 'on'},
      expiresAt: DataTypes.DATE,
    }),
  };
}
