name: United Kingdom
aliases: [UK, Great Britain, England, Scotland, Wales, Northern Ireland]
currency: GBP
languages: [en]
timeZones: [Europe/London]
emergencyNumbers:
  - number: '999'
    label: Police, ambulance and fire
    kind: emergency
    note: Free, at any hour.
  - number: '112'
    label: Any emergency
    kind: emergency
    note: Reaches the same operators as 999.
  - number: '0800 111 999'
    label: Gas leak
    kind: emergency
    note: England, Scotland and Wales.
  - number: '0800 002 001'
    label: Gas leak, Northern Ireland
    kind: emergency
  - number: '111'
    label: Urgent NHS advice
    kind: help
    note: In Northern Ireland, call the GP out-of-hours service.
  - number: '101'
    label: Police, not urgent
    kind: help
  - number: '116 123'
    label: Samaritans emotional support
    kind: help
    note: Free, day and night.
  - number: '0808 2000 247'
    label: Domestic abuse, England
    kind: help
    note: Free, day and night.
  - number: '0800 027 1234'
    label: Domestic abuse, Scotland
    kind: help
  - number: '0808 80 10 800'
    label: Domestic abuse, Wales
    kind: help
  - number: '0808 802 1414'
    label: Domestic abuse, Northern Ireland
    kind: help
  - number: '0808 8010 503'
    label: Migrant Help asylum advice
    kind: help
  - number: '08000 121 700'
    label: Modern slavery and exploitation
    kind: help
  - number: '0808 800 4444'
    label: Shelter housing advice
    kind: help
    note: England. Not open at night.
  - number: '0800 1111'
    label: Childline
    kind: help
    note: For children and teenagers.
  - number: '159'
    label: Reach your bank safely
    kind: help
    note: Works for most UK banks.
  - number: '0300 123 2040'
    label: Report Fraud
    kind: help
    note: In Scotland, call 101.
  - number: '0300 123 1100'
    label: Acas advice on problems at work
    kind: help
    note: England, Scotland and Wales.
