import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactVerification } from '../../components/account/ContactVerification';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Card } from '../../components/ui/Card';
import type { ScreenProps } from '../../navigation/types';
import { useAddContactMethodMutation } from '../../store/accountApi';

export function AddContactScreen({ navigation, route }: ScreenProps<'AddContact'>): ReactNode {
  const { t } = useTranslation();
  const [addContactMethod] = useAddContactMethodMutation();
  const kind = route.params.kind === 'phone' ? 'phone' : 'email';
  return (
    <Screen title={t(`methods.add.${kind}`)}>
      <ScrollContent>
        <Card>
          <ContactVerification
            kind={kind}
            onProof={(proof) =>
              addContactMethod(proof)
                .unwrap()
                .then(() => navigation.goBack())
            }
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
