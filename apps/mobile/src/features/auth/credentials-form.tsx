import { ClientError, type SignInMethod } from '@expat/client';
import { MIN_PASSWORD_LENGTH, readForm, SignInSchema, SignUpSchema } from '@expat/core';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import useSWR from 'swr';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useDraft } from '@/data/use-draft';
import {
  AppleSignInButton,
  isAppleCancellation,
  isAppleSignInAvailable,
  requestAppleIdentityToken,
} from '@/platform/apple-sign-in';
import { builtInServerUrl, canChooseServer, readServerUrl } from '@/platform/server-address';
import { Button, IconButton } from '@/ui/button';
import { Group } from '@/ui/group';
import { FailureNotice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { useIsDark } from '@/ui/theme';

export type Mode = 'sign-in' | 'sign-up';

const MODES = {
  'sign-in': { schema: SignInSchema, button: 'Sign in', autoComplete: 'current-password', hint: 'Required' },
  'sign-up': {
    schema: SignUpSchema,
    button: 'Create account',
    autoComplete: 'new-password',
    hint: `${MIN_PASSWORD_LENGTH} or more characters`,
  },
} as const;

/** Apple sign-in needs both an iPhone and a server that is set up for it. */
function useOffersApple(serverUrl: string | undefined): boolean {
  const client = useClient();
  const { data } = useSWR(
    serverUrl === undefined ? null : (['auth-methods', serverUrl] as const),
    async ([, url]) => (await isAppleSignInAvailable()) && (await client.authMethods(url)).apple,
  );
  return data === true;
}

export function CredentialsForm({ mode, onSignedIn }: { mode: Mode; onSignedIn?: () => void }) {
  const client = useClient();
  const isDark = useIsDark();
  const { account } = client.state();
  const { draft, errors, update, setErrors } = useDraft(() => ({
    server: account?.serverUrl ?? builtInServerUrl() ?? '',
    email: account?.email ?? '',
    password: '',
  }));
  const { run, busy, failure } = useAction();
  const [showsPassword, setShowsPassword] = useState(false);
  const passwordInput = useRef<TextInput>(null);

  const readServer = (text: string) =>
    canChooseServer ? readServerUrl(text) : ({ ok: true, value: text } as const);
  // Half-typed addresses are other people's hosts, so only a finished one is asked.
  const [finishedServer, setFinishedServer] = useState(() => readServer(draft.server));
  const offersApple = useOffersApple(finishedServer.ok ? finishedServer.value : undefined);
  const server = readServer(draft.server);
  const { schema, button, autoComplete, hint } = MODES[mode];

  const signIn = (serverUrl: string, method: SignInMethod) =>
    run(async () => {
      try {
        await client.signIn(serverUrl, method);
        onSignedIn?.();
      } catch (error) {
        if (error instanceof ClientError && error.code === 'email_taken') setErrors({ email: error.message });
        else if (
          error instanceof ClientError &&
          error.code === 'invalid_credentials' &&
          method.type !== 'apple'
        )
          setErrors({ password: error.message });
        else if (!isAppleCancellation(error)) throw error;
      }
    });

  const submit = () => {
    const credentials = readForm(schema, draft);
    setErrors({ ...(credentials.ok ? {} : credentials.error), server: server.ok ? undefined : server.error });
    if (credentials.ok && server.ok) signIn(server.value, { type: mode, ...credentials.value });
  };

  return (
    <>
      <Group>
        {canChooseServer && !account && (
          <TextField
            label="Server"
            placeholder="money.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={draft.server}
            onChangeText={(text) => update({ server: text })}
            onEndEditing={() => setFinishedServer(server)}
            error={errors.server}
          />
        )}
        <TextField
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          value={draft.email}
          onChangeText={(email) => update({ email })}
          onSubmitEditing={() => passwordInput.current?.focus()}
          error={errors.email}
        />
        <TextField
          ref={passwordInput}
          label="Password"
          placeholder={hint}
          secureTextEntry={!showsPassword}
          autoComplete={autoComplete}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={draft.password}
          onChangeText={(password) => update({ password })}
          onSubmitEditing={submit}
          error={errors.password}
          trailing={
            draft.password !== '' && (
              <IconButton
                label={showsPassword ? 'Hide what you typed' : 'Show what you typed'}
                icon={showsPassword ? 'hide' : 'show'}
                tone="muted"
                onPress={() => setShowsPassword(!showsPassword)}
              />
            )
          }
        />
      </Group>
      <FailureNotice message={failure} />
      <Button label={button} busy={busy} onPress={submit} />
      {offersApple && server.ok && (
        <AppleSignInButton
          dark={isDark}
          onPress={() =>
            signIn(server.value, { type: 'apple', requestIdentityToken: requestAppleIdentityToken })
          }
        />
      )}
    </>
  );
}
