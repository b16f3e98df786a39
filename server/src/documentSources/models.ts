import {DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {SourceKind} from '@earshot/protocol';

import type {Row} from '../db/row';

export interface SourceRow extends Row<SourceRow> {
  id: string;
  companyId: string;
  name: string;
  kind: SourceKind;
  address: string;
  authorizationUrl: string;
  tokenUrl: string;
  clientId: string;
  sealedClientSecret: Buffer | null;
  scope: string;
  /** Goes up when an address or the client changes. A sign-in holds for one revision only. */
  revision: number;
}

export interface CredentialRow extends Row<CredentialRow> {
  employeeId: string;
  sourceId: string;
  sourceRevision: number;
  sealedTokens: Buffer;
  /** Set while one request, on any node, is spending the refresh token. */
  refreshingUntil: Date | null;
}

export interface DocumentSourceModels {
  DocumentSource: ModelStatic<SourceRow>;
  SourceCredential: ModelStatic<CredentialRow>;
}

export function defineDocumentSourceModels(sequelize: Sequelize): DocumentSourceModels {
  return {
    DocumentSource: sequelize.define<SourceRow>('documentSource', {
      id: {type: DataTypes.UUID, primaryKey: true},
      companyId: DataTypes.UUID,
      name: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      address: DataTypes.TEXT,
      authorizationUrl: DataTypes.TEXT,
      tokenUrl: DataTypes.TEXT,
      clientId: DataTypes.TEXT,
      sealedClientSecret: DataTypes.BLOB,
      scope: DataTypes.TEXT,
      revision: DataTypes.INTEGER,
    }),
    SourceCredential: sequelize.define<CredentialRow>('sourceCredential', {
      employeeId: {type: DataTypes.UUID, primaryKey: true},
      sourceId: {type: DataTypes.UUID, primaryKey: true},
      sourceRevision: DataTypes.INTEGER,
      sealedTokens: DataTypes.BLOB,
      refreshingUntil: DataTypes.DATE,
    }),
  };
}
