package httpapi

import (
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"standfest/server/internal/domain"
)

// defaultMaxItems is more ids than fit in a JSON body. It bounds the errors collected for an array without maxItems.
const defaultMaxItems = 7000

type fieldViolation struct {
	path   []string
	reason string
}

// normalizeValue trims text, turns blank nullable text into null and drops unknown members where the schema tolerates
// them. It stops at the first NUL character, forbidden member or oversized array. name is the value's member name.
func normalizeValue(value any, schema *openapi3.Schema, name string) (any, *fieldViolation) {
	switch typed := value.(type) {
	case string:
		return normalizeText(typed, schema, name)
	case []any:
		return value, normalizeArray(typed, schema)
	case map[string]any:
		return value, normalizeObject(typed, schema)
	default:
		return value, nil
	}
}

func normalizeText(text string, schema *openapi3.Schema, name string) (any, *fieldViolation) {
	if strings.ContainsRune(text, 0) {
		return nil, &fieldViolation{reason: domain.FieldInvalid}
	}
	if strings.HasSuffix(name, "password") {
		return text, nil
	}
	trimmed := strings.TrimSpace(text)
	if trimmed == "" && schema.Nullable {
		return nil, nil
	}
	return trimmed, nil
}

func normalizeArray(items []any, schema *openapi3.Schema) *fieldViolation {
	if schema.Items == nil {
		return &fieldViolation{reason: domain.FieldInvalid}
	}
	if len(items) > defaultMaxItems || (schema.MaxItems != nil && uint64(len(items)) > *schema.MaxItems) {
		return &fieldViolation{reason: domain.FieldTooLong}
	}
	for index, item := range items {
		normalized, violation := normalizeValue(item, schema.Items.Value, "")
		if violation != nil {
			return violation.nestUnder(strconv.Itoa(index))
		}
		items[index] = normalized
	}
	return nil
}

func normalizeObject(members map[string]any, schema *openapi3.Schema) *fieldViolation {
	forbidsUnknown := schema.AdditionalProperties.Has != nil && !*schema.AdditionalProperties.Has
	for name, member := range members {
		property, isKnown := schema.Properties[name]
		if !isKnown && forbidsUnknown {
			return &fieldViolation{path: []string{name}, reason: domain.FieldInvalid}
		}
		if !isKnown {
			delete(members, name)
			continue
		}
		normalized, violation := normalizeValue(member, property.Value, name)
		if violation != nil {
			return violation.nestUnder(name)
		}
		members[name] = normalized
	}
	return nil
}

func (v *fieldViolation) nestUnder(segment string) *fieldViolation {
	v.path = slices.Insert(v.path, 0, segment)
	return v
}
