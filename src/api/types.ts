import type { components } from './schema';

type Schemas = components['schemas'];

export type Supplier = Schemas['Supplier'];
export type SupplierPage = Schemas['SupplierPage'];
export type Frame = Schemas['Frame'];
export type FrameVariant = Schemas['FrameVariant'];
export type FramePage = Schemas['FramePage'];
export type SignInRequest = Schemas['SignInRequest'];
export type SignInResponse = Schemas['SignInResponse'];
