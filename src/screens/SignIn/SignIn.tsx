import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signInClosed, signInOpened } from '../../store/session/signInPrompt.slice';
import type { ScreenProps } from '../../types/navigation.types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';

export const SignIn = ({ navigation, route }: ScreenProps<'SignIn'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sessionToken = useAppSelector(state => state.session.token);
  const [tokenOnArrival] = useState(sessionToken);
  const [email, setEmail] = useState<string>();
  const [awaitingCode, setAwaitingCode] = useState(false);
  const [linkProblem, setLinkProblem] = useState<string>();
  const linkToken = route.params?.token;

  useEffect(() => {
    dispatch(signInOpened());
    return () => {
      dispatch(signInClosed());
    };
  }, [dispatch]);

  useEffect(() => {
    if (sessionToken && sessionToken !== tokenOnArrival) {
      navigation.goBack();
    }
  }, [navigation, sessionToken, tokenOnArrival]);

  const refuseLink = (problem: string): void => {
    setLinkProblem(problem);
    navigation.setParams({ token: undefined });
  };

  const awaitCode = (sentTo: string): void => {
    setEmail(sentTo);
    setAwaitingCode(true);
    setLinkProblem(undefined);
  };

  return (
    <Screen title={t('common.signIn')} scrolls>
      {linkToken ? (
        <LinkStep key={linkToken} token={linkToken} onRefused={refuseLink} />
      ) : (
        <>
          {linkProblem !== undefined && <Banner look="error" icon="link-off" text={linkProblem} />}
          {awaitingCode && email ? (
            <CodeStep email={email} onStartOver={() => setAwaitingCode(false)} />
          ) : (
            <EmailStep typedEmail={email} onSent={awaitCode} />
          )}
        </>
      )}
    </Screen>
  );
};
