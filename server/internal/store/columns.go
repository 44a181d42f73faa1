package store

import (
	"fmt"
	"strings"

	"github.com/oapi-codegen/nullable"
)

// columnChanges collects an UPDATE. Unlike a struct, a map makes GORM write false, 0, "" and NULL.
type columnChanges = map[string]any

func setOptional[T any](changes columnChanges, column string, value *T) {
	if value != nil {
		changes[column] = *value
	}
}

func setNullable[T any](changes columnChanges, column string, value nullable.Nullable[T]) {
	if value.IsSpecified() {
		changes[column] = toPointer(value)
	}
}

// toPointer returns nil for an absent or null value.
func toPointer[T any](value nullable.Nullable[T]) *T {
	if !value.IsSpecified() || value.IsNull() {
		return nil
	}
	return new(value.MustGet())
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}

// formatArray returns a PostgreSQL array literal of UUIDs, integers or object keys. GORM would expand a slice into one parameter
// per element, and so prepare a new statement for each length.
func formatArray[T any](values []T) string {
	elements := make([]string, len(values))
	for index, value := range values {
		elements[index] = fmt.Sprint(value)
	}
	return "{" + strings.Join(elements, ",") + "}"
}
