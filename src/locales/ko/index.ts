import { common } from './common';
import { result } from './result';
import { scan } from './scan';

export const ko = {
  common,
  result,
  scan,
};
