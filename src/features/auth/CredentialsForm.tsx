import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";
import { useCurrentUser } from "@/shared/session/hooks";
import { Button } from "@/shared/ui/Button";
import { TextField } from "@/shared/ui/form/TextField";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";
import { getCurrencyOrDefault } from "@/shared/utils/currencies";
import { DEVICE_LOCALE } from "@/shared/utils/locale";

import { requestLogin, requestSignUp } from "./api";
import { PasswordField } from "./PasswordField";
import { type CredentialsFormValues, signInSchema, signUpSchema } from "./schemas";
import { useCompleteSignIn } from "./useCompleteSignIn";

export function CredentialsForm(): ReactElement {
  const { api } = useRuntime();
  const completeSignIn = useCompleteSignIn();
  const [isSignUp, setIsSignUp] = useState(false);
  const { control, handleSubmit, setFocus, reset } = useForm<CredentialsFormValues>({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { displayName: "", email: useCurrentUser()?.email ?? "", password: "" },
  });
  const authentication = useMutation({
    mutationFn: ({ displayName, ...credentials }: CredentialsFormValues) =>
      isSignUp
        ? requestSignUp(api, {
            ...credentials,
            displayName,
            defaultCurrency: getCurrencyOrDefault(DEVICE_LOCALE.currencyCode),
          })
        : requestLogin(api, credentials),
    onSuccess: completeSignIn,
  });
  const submitForm = handleSubmit((values) => authentication.mutate(values));

  function toggleMode(): void {
    setIsSignUp(!isSignUp);
    reset(undefined, { keepValues: true });
    authentication.reset();
  }

  return (
    <View className="grow gap-4 px-gutter pt-6">
      {isSignUp && (
        <TextField
          control={control}
          name="displayName"
          label="Display name"
          placeholder="Shown on spots you share"
          autoFocus
          autoComplete="nickname"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("email")}
        />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNewPassword={isSignUp}
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={authentication.error} onRetry={submitForm} />
      <Button
        label={isSignUp ? "Create account" : "Sign in"}
        onPress={submitForm}
        isLoading={authentication.isPending}
        className="mt-2"
      />
      <View className="mt-auto flex-row flex-wrap items-center justify-center">
        <Text color="textMuted">{isSignUp ? "Been here before?" : "New here?"}</Text>
        <Button
          variant="link"
          label={isSignUp ? "Sign in instead" : "Create an account"}
          onPress={toggleMode}
        />
      </View>
    </View>
  );
}
