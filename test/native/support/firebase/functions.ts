// Stands in for src/services/firebase/callFunction.ts.
import { parseMarkdown } from '../../../../models/markdown';

const RESPONSES = {
  getSignInOptions: { email: true, phone: true, passkey: true },
  listTranslationLanguages: [
    { code: 'en', name: 'English', targets: ['de', 'es'] },
    { code: 'de', name: 'German', targets: ['en', 'es'] },
    { code: 'es', name: 'Spanish', targets: ['de', 'en'] },
  ],
  translateGuide: {
    title: 'Registra tu domicilio',
    summary: 'Tienes dos semanas.',
    appliesTo: null,
    blocks: parseMarkdown('Pide una cita.\n\n- Lleva tu pasaporte'),
  },
};

export async function callFunction(name) {
  if (!(name in RESPONSES)) throw new Error(`RESPONSES has no entry for the callable "${name}"`);
  return RESPONSES[name];
}
