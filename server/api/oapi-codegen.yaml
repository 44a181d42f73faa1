package: api
output: api.generated.go
generate:
  models: true
  fiber-v3-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  type-mapping:
    string:
      formats:
        date:
          type: calendar.Date
          import: standfest/server/internal/calendar
