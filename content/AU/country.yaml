name: Australia
currency: AUD
languages: [en]
timeZones:
  - Australia/Sydney
  - Australia/Melbourne
  - Australia/Brisbane
  - Australia/Adelaide
  - Australia/Perth
  - Australia/Hobart
  - Australia/Darwin
emergencyNumbers:
  - number: '000'
    label: Police, fire and ambulance (Triple Zero)
    kind: emergency
    note: Free. Name your language to get an interpreter.
  - number: '13 11 14'
    label: Lifeline crisis support
    kind: emergency
  - number: '13 11 26'
    label: Poisons information
    kind: emergency
  - number: '132 500'
    label: Flood and storm help (SES)
    kind: emergency
    note: Ring 000 if a life is at risk.
  - number: '1800 737 732'
    label: Family and sexual violence (1800RESPECT)
    kind: help
  - number: '131 450'
    label: Phone interpreters (TIS National)
    kind: help
  - number: '1800 022 222'
    label: Nurse advice (healthdirect)
    kind: help
    note: Answers day and night.
  - number: '131 444'
    label: Police, when it is not urgent
    kind: help
  - number: '1800 551 800'
    label: Kids Helpline
    kind: help
    note: For ages 5 to 25.
  - number: '13 13 94'
    label: Pay and work rights (Fair Work)
    kind: help
  - number: '13 18 81'
    label: Visas (Home Affairs)
    kind: help
  - number: '131 202'
    label: Centrelink in your language
    kind: help
  - number: '1800 007 007'
    label: National Debt Helpline
    kind: help
