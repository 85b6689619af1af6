import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { useServerFeature } from "@/shared/api/useServerFeature";
import { useRuntime } from "@/shared/RuntimeContext";
import { useCurrentUser } from "@/shared/session/hooks";
import { Button } from "@/shared/ui/Button";
import { TextField } from "@/shared/ui/form/TextField";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";

import { requestLogin, requestSignUp } from "./api";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";
import { GoogleSignInButton } from "./GoogleSignInButton";
import { PasswordField } from "./PasswordField";
import { PasswordResetSheet } from "./PasswordResetSheet";
import { type CredentialsFormValues, signInSchema, signUpSchema } from "./schemas";
import { useCompleteSignIn } from "./useCompleteSignIn";

export function CredentialsForm(): ReactElement {
  const { api } = useRuntime();
  const completeSignIn = useCompleteSignIn();
  const openOverlay = useOpenOverlay();
  const isResetEnabled = useServerFeature("passwordReset");
  const [isSignUp, setIsSignUp] = useState(false);
  const { control, getValues, handleSubmit, setFocus, reset } = useForm<CredentialsFormValues>({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { displayName: "", email: useCurrentUser()?.email ?? "", password: "" },
  });
  const authentication = useMutation({
    mutationFn: ({ displayName, ...credentials }: CredentialsFormValues) =>
      isSignUp
        ? requestSignUp(api, { ...credentials, displayName })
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
        {...EMAIL_INPUT_PROPS}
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
      {!isSignUp && isResetEnabled && (
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() =>
            openOverlay(
              <PasswordResetSheet initialEmail={getValues("email")} onSignedIn={completeSignIn} />,
            )
          }
          className="-my-3 -mr-2 self-end"
        />
      )}
      <RequestErrorBanner error={authentication.error} onRetry={submitForm} />
      <Button
        label={isSignUp ? "Create account" : "Sign in"}
        onPress={submitForm}
        isLoading={authentication.isPending}
      />
      <GoogleSignInButton getEmailHint={() => getValues("email").trim()} />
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
