import account from './account.json';
import advisor from './advisor.json';
import common from './common.json';
import community from './community.json';
import emergency from './emergency.json';
import errors from './errors.json';
import guide from './guide.json';
import library from './library.json';
import moderation from './moderation.json';
import onboarding from './onboarding.json';
import passkeys from './passkeys.json';
import plans from './plans.json';
import plant from './plant.json';
import scanner from './scanner.json';
import signIn from './signIn.json';

export const en = {
  account,
  advisor,
  common,
  community,
  emergency,
  errors,
  guide,
  library,
  moderation,
  onboarding,
  passkeys,
  plans,
  plant,
  scanner,
  signIn,
};
