name: United States
aliases: [USA, America]
currency: USD
languages: [en, es]
timeZones:
  - America/New_York
  - America/Chicago
  - America/Denver
  - America/Phoenix
  - America/Los_Angeles
  - America/Anchorage
  - Pacific/Honolulu
emergencyNumbers:
  - number: '911'
    label: Police, fire and ambulance
    kind: emergency
  - number: '988'
    label: Suicide and crisis support
    kind: emergency
    note: Call or text at any hour.
  - number: '1-800-222-1222'
    label: Poison Help
    kind: emergency
  - number: '211'
    label: Local shelter, food and bill help
    kind: help
  - number: '1-800-799-7233'
    label: Domestic violence hotline
    kind: help
  - number: '1-888-373-7888'
    label: Human trafficking hotline
    kind: help
    note: You can also text 233733.
  - number: '1-800-375-5283'
    label: Immigration applications (USCIS)
    kind: help
    note: A government line. It gives no legal advice.
  - number: '1-800-898-7180'
    label: Immigration court dates
    kind: help
    note: Automated. Have your A-Number ready.
  - number: '1-866-487-9243'
    label: Unpaid wages (Labor Department)
    kind: help
  - number: '1-800-772-1213'
    label: Social Security
    kind: help
  - number: '1-877-382-4357'
    label: Report a scam (FTC)
    kind: help
    note: Interpreters are available.
