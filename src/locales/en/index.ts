import { common } from './common';
import { create } from './create';
import { history } from './history';
import { link } from './link';
import { payload } from './payload';
import { result } from './result';
import { scan } from './scan';
import { settings } from './settings';

export const en = { common, create, history, link, payload, result, scan, settings };
