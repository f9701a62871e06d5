import { createSlice } from '@reduxjs/toolkit';

export interface SignInPromptState {
  open: boolean;
}

const initialState: SignInPromptState = { open: false };

export const signInPromptSlice = createSlice({
  name: 'signInPrompt',
  initialState,
  reducers: {
    signInOpened: () => ({ open: true }),
    signInClosed: () => ({ open: false }),
  },
});

export const { signInOpened, signInClosed } = signInPromptSlice.actions;
