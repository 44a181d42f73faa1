package httpapi

import (
	"errors"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

var validationOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      newFormatValidator(parseUUID),
		"date":      newFormatValidator(calendar.ParseDate),
		"date-time": newFormatValidator(calendar.ParseInstant),
	}),
}

var reasonByKeyword = map[string]string{
	"required":         domain.FieldRequired,
	"nullable":         domain.FieldRequired,
	"minLength":        domain.FieldTooShort,
	"minItems":         domain.FieldTooShort,
	"maxLength":        domain.FieldTooLong,
	"minimum":          domain.FieldOutOfRange,
	"exclusiveMinimum": domain.FieldOutOfRange,
	"maximum":          domain.FieldOutOfRange,
}

func newFormatValidator[T any](parse func(string) (T, error)) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		_, err := parse(text)
		return err
	})
}

// parseUUID refuses the nil UUID, which GORM takes for an unset key.
func parseUUID(text string) (uuid.UUID, error) {
	id, err := uuid.Parse(text)
	if err != nil || id == uuid.Nil || !strings.EqualFold(id.String(), text) {
		return uuid.Nil, errors.New("not a non-nil UUID in canonical form")
	}
	return id, nil
}

// validateBody returns the normalized body, or an error that names each invalid field.
func validateBody(body map[string]any, schema *openapi3.Schema) (any, error) {
	normalized, violation := normalizeValue(body, schema, "")
	if violation != nil {
		return nil, domain.FieldErrors{strings.Join(violation.path, "."): violation.reason}.Err()
	}
	fields := domain.FieldErrors{}
	addSchemaErrors(fields, "", schema.VisitJSON(normalized, validationOptions...))
	return normalized, fields.Err()
}

func validateParameters(c fiber.Ctx, parameters openapi3.Parameters) error {
	fields := domain.FieldErrors{}
	for _, reference := range parameters {
		parameter, schema := reference.Value, reference.Value.Schema.Value
		switch text := getParameterText(c, parameter); {
		case text == "":
			fields.AddIf(parameter.Required, parameter.Name, domain.FieldRequired)
		case schema.Type.Is(openapi3.TypeBoolean):
			_, err := strconv.ParseBool(text)
			fields.AddIf(err != nil, parameter.Name, domain.FieldInvalid)
		default:
			addSchemaErrors(fields, parameter.Name, schema.VisitJSON(text, validationOptions...))
		}
	}
	return fields.Err()
}

func getParameterText(c fiber.Ctx, parameter *openapi3.Parameter) string {
	switch parameter.In {
	case openapi3.ParameterInPath:
		return c.Params(parameter.Name)
	case openapi3.ParameterInQuery:
		return c.Query(parameter.Name)
	default:
		return c.Get(parameter.Name)
	}
}

// addSchemaErrors files each error of kin-openapi under its path in the body, or under parameterName.
func addSchemaErrors(fields domain.FieldErrors, parameterName string, err error) {
	switch typed := err.(type) {
	case nil:
	case openapi3.MultiError:
		for _, nested := range typed {
			addSchemaErrors(fields, parameterName, nested)
		}
	case *openapi3.SchemaError:
		reason, isKnown := reasonByKeyword[typed.SchemaField]
		if !isKnown {
			reason = domain.FieldInvalid
		}
		if typed.Value == "" && reason == domain.FieldTooShort {
			reason = domain.FieldRequired
		}
		fields.AddIf(true, parameterName+strings.Join(typed.JSONPointer(), "."), reason)
	default:
		fields[parameterName] = domain.FieldInvalid
	}
}
