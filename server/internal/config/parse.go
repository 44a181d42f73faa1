package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Parse fills the env-tagged struct T. Unlike env.ParseAs, it names the variable of a malformed value.
func Parse[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return settings, err
	}
	for index, problem := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			variable := findVariable(reflect.TypeFor[T](), parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}

// findVariable returns the variable of the first field with that name in structType or its nested structs.
func findVariable(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if variable != "" && field.Name == fieldName {
			return variable
		}
		if variable == "" && field.Type.Kind() == reflect.Struct {
			if nestedVariable := findVariable(field.Type, fieldName); nestedVariable != "" {
				return nestedVariable
			}
		}
	}
	return ""
}
