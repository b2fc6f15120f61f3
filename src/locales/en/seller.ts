export const seller = {
  profile: {
    title: "Profile",
    language: "Language",
    changePin: "Change my PIN",
    currentPin: "Current PIN",
    newPin: "New PIN",
    pinConfirmation: "New PIN again",
    exactPinLength: "Enter {{length}} digits.",
    pinMismatch: "The two PINs are not the same.",
    pinChanged: "Your PIN is changed",
    signOut: "Sign out",
    signOutHint: "Sign out before someone else uses this device.",
    sellerSignOutHint: "Sign out to let a colleague use this phone. It does not end your session.",
    unsent_one: "{{count}} change of yours is waiting. It will be sent even if you sign out.",
    unsent_other: "{{count}} changes of yours are waiting. They will be sent even if you sign out.",
  },
} as const;
