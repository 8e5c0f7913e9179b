import { common } from './common';
import { result } from './result';
import { scan } from './scan';

export const de = {
  common,
  result,
  scan,
};
