import { common } from './common';
import { onboarding } from './onboarding';
import { scanner } from './scanner';
import { product } from './product';
import { methodology } from './methodology';
import { history } from './history';
import { compare } from './compare';
import { paywall } from './paywall';
import { profile } from './profile';
import { search } from './search';
import { settings } from './settings';
import { legal } from './legal';
import { contribute } from './contribute';
import { report } from './report';
import { assistant } from './assistant';

export const en = {
  common,
  onboarding,
  scanner,
  product,
  methodology,
  history,
  compare,
  paywall,
  profile,
  search,
  settings,
  legal,
  contribute,
  report,
  assistant,
};
