import { emailCodeSchema } from '@domain/auth';
import { emailSchema } from '@domain/primitives';
import { escape as escapeHtml } from 'es-toolkit';
import { HttpsError, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import { eraseAccount } from '../auth/accountDeletion';
import { mailNewCode } from '../auth/callables';
import { consumeEmailCode } from '../auth/emailCodes';
import { resolveProvenAccount } from '../auth/provenAccount';
import { renderPage } from './layout';

const TITLE = 'Delete your account';

const formSchema = z
  .object({ email: z.string(), code: z.string().optional() })
  .catch({ email: '' });
type DeletionForm = z.infer<typeof formSchema>;

/** Asks for the address, or for the code once `form.code` is present. */
function renderForm({ email, code }: DeletionForm, errorText = ''): string {
  const emailValue = `name="email" value="${escapeHtml(email)}"`;
  const fields =
    code === undefined
      ? `<label for="email">Email</label><input id="email" type="email" required ${emailValue}>
         <button class="action">Send me a code</button>`
      : `<input type="hidden" ${emailValue}>
         <label for="code">Code sent to ${escapeHtml(email)}</label>
         <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
         <button class="action">Delete my account</button>`;
  return renderPage(
    TITLE,
    `<p>This erases your profile, gigs and devices, and the text of all your messages. It can't be undone.</p>
     <p role="alert"><strong>${escapeHtml(errorText)}</strong></p>
     <form method="post">${fields}</form>`,
  );
}

async function submitForm(form: DeletionForm, request: Request): Promise<string> {
  const email = emailSchema.parse(form.email);
  if (form.code === undefined) {
    await mailNewCode(email, request);
    return renderForm({ email, code: '' });
  }
  await consumeEmailCode(email, emailCodeSchema.parse(form.code));
  await eraseAccount({ email, userId: await resolveProvenAccount(email) });
  return renderPage('Your account is deleted', '<p>Thank you for having been part of Tagora.</p>');
}

export async function handleDeletionRequest(request: Request): Promise<string> {
  if (request.method !== 'POST') return renderForm({ email: '' });
  const form = formSchema.parse(request.body);
  try {
    return await submitForm(form, request);
  } catch (error) {
    if (error instanceof z.ZodError) return renderForm(form, error.issues[0]?.message);
    if (error instanceof HttpsError) return renderForm(form, error.message);
    throw error;
  }
}
