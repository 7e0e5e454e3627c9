name: Germany
aliases: [Deutschland]
currency: EUR
languages: [de]
timeZones: [Europe/Berlin]
emergencyNumbers:
  - number: '112'
    label: Ambulance and fire
    kind: emergency
  - number: '110'
    label: Police
    kind: emergency
  - number: '116 117'
    label: On-call doctor
    kind: help
    note: When practices are closed and no life is at risk.
  - number: '116 016'
    label: Violence against women helpline
    kind: help
    note: Day and night, in many languages.
  - number: '0800 123 9900'
    label: Violence against men helpline
    kind: help
    note: Limited hours.
  - number: '0800 111 0 111'
    label: Emotional crisis (TelefonSeelsorge)
    kind: help
    note: Day and night, mainly in German.
  - number: '116 111'
    label: Helpline for children and teenagers
    kind: help
    note: Limited hours.
  - number: '116 116'
    label: Block a lost bank card
    kind: help
    note: For most German cards. For a foreign card, call your own bank.
  - number: '115'
    label: Questions about public offices
    kind: help
    note: Weekdays. Not for emergencies.
