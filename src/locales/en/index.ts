import account from './account.json';
import alerts from './alerts.json';
import attributes from './attributes.json';
import batches from './batches.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import home from './home.json';
import items from './items.json';
import messages from './messages.json';
import onboarding from './onboarding.json';
import plans from './plans.json';
import shop from './shop.json';

export const en = {
  account,
  alerts,
  attributes,
  batches,
  common,
  editor,
  errors,
  home,
  items,
  messages,
  onboarding,
  plans,
  shop,
};
