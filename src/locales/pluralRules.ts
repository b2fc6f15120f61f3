// Hermes has no Intl.PluralRules, without which i18next applies English plural rules to French.
import "intl-pluralrules";
