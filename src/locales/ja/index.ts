import { common } from './common';
import { result } from './result';
import { scan } from './scan';

export const ja = {
  common,
  result,
  scan,
};
