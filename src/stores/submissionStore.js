import { create } from 'zustand';

/**
 * The user's latest creating request by resource, as `{ status, key, recordId }`. `status` is
 * `sending`, `unknown` (no reply), `arrived` (the user has not seen the result) or `lost` (the
 * server confirmed that it never arrived). Only `lost` permits another request.
 */
export const useSubmissionStore = create(() => ({}));
