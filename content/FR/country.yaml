name: France
currency: EUR
languages: [fr]
timeZones: [Europe/Paris]
emergencyNumbers:
  - number: '112'
    label: All emergencies
    kind: emergency
    note: Free from any phone.
  - number: '15'
    label: Medical emergency (SAMU)
    kind: emergency
  - number: '17'
    label: Police and gendarmerie
    kind: emergency
  - number: '18'
    label: Fire and rescue
    kind: emergency
  - number: '114'
    label: Emergency by text message
    kind: emergency
    note: Text, do not call. For people who are deaf or cannot speak.
  - number: '196'
    label: Sea rescue
    kind: emergency
  - number: '115'
    label: Emergency shelter
    kind: help
    note: Open 24 hours. Expect a wait.
  - number: '3114'
    label: Suicide prevention
    kind: help
    note: Open 24 hours.
  - number: '3919'
    label: Violence against women
    kind: help
    note: Listening and advice. In danger, call 17.
  - number: '119'
    label: Child in danger
    kind: help
  - number: '116 006'
    label: Support for victims of crime
    kind: help
  - number: '0 805 805 817'
    label: Scam advice (Info Escroqueries)
    kind: help
