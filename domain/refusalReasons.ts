import * as z from 'zod';

/** Every cause of a refusal. The compiler requires the user's wording for each. */
const REFUSAL_REASONS = [
  // Common
  'unexpected',
  'offline',
  'unreachable',
  'timeout',
  'invalid_input',
  'signed_out',
  'profile_missing',
  'store_required',
  'settings_denied',
  'rate_limited',
  // Location
  'location_denied',
  'location_disabled',
  'location_unavailable',
  // Stores
  'phone_invalid',
  'period_empty',
  'periods_overlap',
  'store_update_denied',
  // Media
  'camera_refused',
  'photo_unreadable',
  'upload_failed',
  'upload_cancelled',
  'upload_too_large',
  'file_not_text',
  // Catalogue
  'amount_required',
  'amount_invalid',
  'amount_negative',
  'amount_ambiguous',
  'amount_too_precise',
  'amount_too_large',
  'product_denied',
  'offer_denied',
  'offer_ends_before_start',
  'offer_ends_in_past',
  'csv_too_large',
  'csv_too_many_products',
  'csv_empty',
  'csv_name_column_missing',
  'csv_broken_quotes',
  'csv_name_missing',
  'csv_name_too_long',
  'csv_total_row',
  'csv_unpublished',
  'csv_extra_cells',
  'csv_stock_unknown',
  'csv_duplicate_name',
  'csv_duplicate_id',
  // Listings
  'target_unavailable',
  'follow_limit_reached',
  'share_failed',
  // Search
  'interpretation_unavailable',
  // Requirements
  'requirement_limit',
  'requirement_missing',
  'requirement_ended',
  'requirement_own_store',
  'requirement_store_unavailable',
  'reply_denied',
  'reply_edit_denied',
  // Activity
  'notification_denied',
  // Bills
  'bill_code_unknown',
  'bill_code_incomplete',
  'bill_code_character',
  'bill_total_mismatch',
  'bill_total_too_large',
  'bill_items_required',
  'bill_items_full',
  'bill_not_found',
  'billing_suspended',
  'idempotency_key_reused',
  'void_window_expired',
  'too_few_bills',
  'quantity_invalid',
  'tax_percent_invalid',
  // Reels
  'reel_too_long',
  'reel_too_large',
  'reel_not_video',
  'reel_file_missing',
  'reel_interrupted',
  'reel_denied',
  // Moderation
  'report_own_content',
  'block_own_store',
  'block_limit_reached',
  'store_blocked',
  'moderator_required',
  'report_missing',
  'report_already_resolved',
  'resolve_own_content',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** A response or a document can hold a reason that is newer than this app. */
export const refusalReasonSchema = z.enum(REFUSAL_REASONS).catch('unexpected');
