import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Batch = Schemas['Batch'];
export type BatchSummary = Schemas['BatchSummary'];
export type Entitlement = Schemas['Entitlement'];
export type Item = Schemas['Item'];
export type Photo = Schemas['Photo'];
export type PhotoVariant = Required<NonNullable<paths['/photos/{id}']['get']['parameters']['query']>>['variant'];
export type Quota = Schemas['Quota'];
export type ServerEvent = Schemas['ServerEvent'];
