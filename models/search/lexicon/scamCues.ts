/** Words with which people doubt something or describe being approached. */
export const SCAM_CUES = `
  scam fake fraud cheat trick phishing legit genuine real true safe suspicious strange weird trust
  stranger someone agent call caller text sms message email whatsapp link website
  promise guarantee offer sell advance upfront win suspended blocked`;
