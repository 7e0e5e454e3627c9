name: Canada
currency: CAD
languages: [en, fr]
timeZones:
  - America/Toronto
  - America/Vancouver
  - America/Edmonton
  - America/Regina
  - America/Winnipeg
  - America/Halifax
  - America/St_Johns
  - America/Whitehorse
emergencyNumbers:
  - number: '911'
    label: Police, fire and ambulance
    kind: emergency
  - number: '988'
    label: Suicide crisis helpline
    kind: emergency
    note: Call or text, day and night.
  - number: '1-844-764-7669'
    label: Poison centre
    kind: emergency
    note: Outside Quebec.
  - number: '1-800-463-5060'
    label: Poison centre in Quebec
    kind: emergency
  - number: '811'
    label: Health advice from a nurse
    kind: help
    note: In most provinces.
  - number: '211'
    label: Shelter, food and local services
    kind: help
    note: You can also ask for your province's family violence line.
  - number: '1-800-668-6868'
    label: Kids Help Phone
    kind: help
    note: For children and young people.
  - number: '1-833-900-1010'
    label: Human trafficking hotline
    kind: help
  - number: '1-866-602-9448'
    label: Report abuse of foreign workers
    kind: help
  - number: '1-888-242-2100'
    label: Immigration questions (IRCC)
    kind: help
    note: From inside Canada only.
  - number: '1-888-495-8501'
    label: Canadian Anti-Fraud Centre
    kind: help
