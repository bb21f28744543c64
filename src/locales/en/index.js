import auth from './auth.json';
import cars from './cars.json';
import common from './common.json';
import map from './map.json';
import payments from './payments.json';
import reminders from './reminders.json';
import settings from './settings.json';
import spaces from './spaces.json';
import stays from './stays.json';
import store from './store.json';
import wallet from './wallet.json';

export default {
  auth,
  cars,
  common,
  map,
  payments,
  reminders,
  settings,
  spaces,
  stays,
  store,
  wallet,
};
