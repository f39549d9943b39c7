import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './en/auth.json';
import catalog from './en/catalog.json';
import clientMode from './en/clientMode.json';
import clients from './en/clients.json';
import common from './en/common.json';
import photos from './en/photos.json';
import pin from './en/pin.json';
import settings from './en/settings.json';
import shortlist from './en/shortlist.json';
import suppliers from './en/suppliers.json';
import sync from './en/sync.json';
import tryOn from './en/tryOn.json';

const translation = {
  auth,
  catalog,
  clientMode,
  clients,
  common,
  photos,
  pin,
  settings,
  shortlist,
  suppliers,
  sync,
  tryOn,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
