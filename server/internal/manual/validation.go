package manual

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// Lengths are in Unicode code points, as in api/openapi.yaml.
const (
	maxDocumentKeyLength = 100
	maxTitleLength       = 200
	maxVersionLength     = 64
	maxDriveModelLength  = 64
)

var documentKeyPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]*$`)

// Validate returns an ErrInvalid that names every invalid field, or nil.
func (p Publication) Validate() error {
	fieldErrors := []error{
		validateDocumentKey(p.DocumentKey),
		validateText("title", p.Title, maxTitleLength),
		validateKind(p.Kind),
		validateText("version", p.Version, maxVersionLength),
	}
	if len(p.DriveModels) == 0 {
		fieldErrors = append(fieldErrors, fmt.Errorf("%w drive models: at least one is required", ErrInvalid))
	}
	for _, driveModel := range p.DriveModels {
		fieldErrors = append(fieldErrors, ValidateDriveModel(driveModel))
	}
	return errors.Join(fieldErrors...)
}

// ValidateDriveModel returns ErrInvalid unless driveModel can name a drive model.
func ValidateDriveModel(driveModel string) error {
	return validateText("drive model", driveModel, maxDriveModelLength)
}

func validateDocumentKey(documentKey string) error {
	if err := validateText("document key", documentKey, maxDocumentKeyLength); err != nil {
		return err
	}
	if !documentKeyPattern.MatchString(documentKey) {
		return fmt.Errorf("%w document key %q: must match %s", ErrInvalid, documentKey, documentKeyPattern)
	}
	return nil
}

func validateKind(kind Kind) error {
	if kind != KindUserManual && kind != KindQuickStart {
		return fmt.Errorf("%w kind %q: must be %s or %s", ErrInvalid, kind, KindUserManual, KindQuickStart)
	}
	return nil
}

func validateText(fieldName, value string, maxLength int) error {
	length := utf8.RuneCountInString(value)
	switch {
	case length == 0:
		return fmt.Errorf("%w %s: must not be empty", ErrInvalid, fieldName)
	case length > maxLength:
		return fmt.Errorf("%w %s: has %d characters, the limit is %d", ErrInvalid, fieldName, length, maxLength)
	case !utf8.ValidString(value):
		return fmt.Errorf("%w %s %q: must be valid UTF-8", ErrInvalid, fieldName, value)
	case strings.ContainsFunc(value, unicode.IsControl):
		return fmt.Errorf("%w %s %q: must not contain control characters", ErrInvalid, fieldName, value)
	case value != strings.TrimSpace(value):
		return fmt.Errorf("%w %s %q: must not start or end with white space", ErrInvalid, fieldName, value)
	}
	return nil
}
