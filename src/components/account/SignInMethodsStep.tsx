import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Contact } from '../../../models/signIn';
import { useFeedback } from '../../hooks/useFeedback';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import type { SignInResult } from '../../services/profile';
import { useSignInWithCodeMutation, useSignInWithPasskeyMutation } from '../../store/accountApi';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

import { ContactVerification } from './ContactVerification';
import { METHOD_ICONS } from './methodIcons';

export function SignInMethodsStep({
  onSignedIn,
}: {
  onSignedIn(result: SignInResult): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { runWithFeedback } = useFeedback();
  const [signInWithCode] = useSignInWithCodeMutation();
  const [signInWithPasskey, { isLoading: isPasskeyPending }] = useSignInWithPasskeyMutation();
  const [chosenKind, setChosenKind] = useState<Contact['kind']>();
  const availableKinds = useSignInOptions();
  const contactKind = chosenKind ?? availableKinds.find((kind) => kind !== 'passkey');
  if (availableKinds.length === 0) return <Notice isAlert tone="warning" text={t('errors.not-available')} />;

  const alternatives = (
    <Column>
      {availableKinds
        .filter((kind) => kind !== contactKind)
        .map((kind) => (
          <Button
            key={kind}
            label={t(`signIn.use.${kind}`)}
            icon={METHOD_ICONS[kind]}
            variant="tonal"
            isCompact
            isLoading={kind === 'passkey' && isPasskeyPending}
            onPress={() =>
              kind === 'passkey'
                ? runWithFeedback(signInWithPasskey().unwrap().then(onSignedIn))
                : setChosenKind(kind)
            }
          />
        ))}
    </Column>
  );
  if (!contactKind) return alternatives;
  return (
    <ContactVerification
      key={contactKind}
      kind={contactKind}
      alternatives={alternatives}
      onProof={(proof) => signInWithCode(proof).unwrap().then(onSignedIn)}
    />
  );
}
