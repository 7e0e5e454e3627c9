import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeProof, Contact } from '../../../models/signIn';
import { useFeedback } from '../../hooks/useFeedback';
import { useLanguage } from '../../hooks/useLanguage';
import { useRequestSignInCodeMutation } from '../../store/accountApi';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';

interface ContactVerificationProps {
  kind: Contact['kind'];
  onProof(proof: CodeProof): Promise<void>;
  /** Other ways to go on, shown until a code has been sent. */
  alternatives?: ReactNode;
}

/** Asks for an e-mail address or phone number, sends it a code, and asks for that code. */
export function ContactVerification({ kind, onProof, alternatives }: ContactVerificationProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runWithFeedback } = useFeedback();
  const [requestCode, { isLoading }] = useRequestSignInCodeMutation();
  const [contact, setContact] = useState<Contact>({ kind, address: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: Contact): Promise<void> {
    await requestCode({ contact: recipient, language }).unwrap();
    setContact(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <>
        <ContactStep initialContact={contact} onSubmit={sendCode} />
        {alternatives}
      </>
    );
  }
  return (
    <>
      <CodeStep address={contact.address} onSubmit={(code) => onProof({ contact, code })} />
      <Row isWrapping>
        <Button
          label={t('signIn.resend')}
          variant="text"
          isCompact
          isGrowing
          isLoading={isLoading}
          onPress={() => runWithFeedback(sendCode(contact), t('signIn.resent'))}
        />
        <Button
          label={t(`signIn.changeAddress.${kind}`)}
          variant="text"
          isCompact
          isGrowing
          onPress={() => setIsCodeSent(false)}
        />
      </Row>
    </>
  );
}
