import { ACCESS_CASES } from './accessTable';
import { BILL_CASES } from './bills';
import { OFFER_CASES, PRODUCT_CASES } from './catalogue';
import { INBOX_CASES } from './inbox';
import { MODERATION_CASES } from './moderation';
import { REEL_CASES } from './reels';
import { REPLY_CASES } from './replies';
import type { RuleCase } from './ruleCase';
import { STORE_CASES } from './stores';
import { USER_CASES } from './users';

export const RULE_CASES: RuleCase[] = [
  ...ACCESS_CASES,
  ...USER_CASES,
  ...STORE_CASES,
  ...PRODUCT_CASES,
  ...OFFER_CASES,
  ...REEL_CASES,
  ...INBOX_CASES,
  ...REPLY_CASES,
  ...BILL_CASES,
  ...MODERATION_CASES,
];
